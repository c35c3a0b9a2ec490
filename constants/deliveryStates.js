// The label and chip tone of each state of a queued job.

export const DELIVERY_STATES = {
  sending: { label: 'Sending…', tone: 'blue' },
  stalled: { label: 'Waiting for connection', tone: 'amber' },
  failed: { label: 'Not sent', tone: 'red' },
};
