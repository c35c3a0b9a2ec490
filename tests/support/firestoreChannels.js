// Ends a closed page's Firestore streams. The emulator never does: it queues messages for them
// after every write, until each write takes seconds.

const CHANNEL_URL_PATTERN = /\/Listen\/channel\?.*\bSID=/;

// This is the request with which the SDK closes a stream.
async function terminateChannel(channelUrl) {
  channelUrl.searchParams.set('TYPE', 'terminate');
  try {
    await fetch(channelUrl, { method: 'POST' });
  } catch (error) {
    console.warn(`Terminating the Firestore stream ${channelUrl} failed: ${error.message}`);
  }
}

export function terminateChannelsOnClose(context) {
  context.on('page', (page) => {
    const urlsBySessionId = new Map();
    page.on('request', (request) => {
      if (request.method() !== 'POST' || !CHANNEL_URL_PATTERN.test(request.url())) return;
      const url = new URL(request.url());
      urlsBySessionId.set(url.searchParams.get('SID'), url);
    });
    page.on('close', () => urlsBySessionId.forEach(terminateChannel));
  });
}
