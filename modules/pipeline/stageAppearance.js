// The icon and chip tone of each stage.

export const STAGE_APPEARANCE = {
  offered: { icon: 'hand-right-outline', tone: 'amber' },
  declined: { icon: 'return-up-back-outline', tone: 'red' },
  new: { icon: 'sparkles-outline', tone: 'grey' },
  in_progress: { icon: 'construct-outline', tone: 'amber' },
  sent: { icon: 'paper-plane-outline', tone: 'blue' },
  won: { icon: 'trophy-outline', tone: 'green' },
  lost: { icon: 'close-circle-outline', tone: 'red' },
};
