// Removes a closed page's listeners from the Firestore emulator.
//
// The emulator keeps a listener until it is removed by id, even after its stream has ended, and
// runs its query again on each write to that collection. After a hundred pages a write takes seconds.

const CHANNEL_PATH_PATTERN = /\/Listen\/channel$/;

/** A request body has `count` messages, numbered from the stream offset `ofs`. */
function recordMessages(channel, body) {
  const messageCount = Number(body.get('count'));
  channel.nextOffset = Number(body.get('ofs')) + messageCount;
  for (let index = 0; index < messageCount; index += 1) {
    const { database, addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`));
    channel.database = database;
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
}

function postToChannel({ url }, parameters, body) {
  return fetch(`${url}&${new URLSearchParams(parameters)}`, { method: 'POST', body });
}

// These are the requests with which the SDK stops listening and closes a stream.
async function closeChannel(channel) {
  const { database, nextOffset, requestId, targetIds, url } = channel;
  const messages = [...targetIds].map((removeTarget, index) => [
    `req${index}___data__`,
    JSON.stringify({ database, removeTarget }),
  ]);
  const body = new URLSearchParams([['count', messages.length], ['ofs', nextOffset], ...messages]);
  try {
    await postToChannel(channel, { RID: requestId + 1, AID: 0 }, body);
    await postToChannel(channel, { RID: requestId + 2, TYPE: 'terminate' });
  } catch (error) {
    console.warn(`Closing the Firestore stream ${url} failed: ${error.message}`);
  }
}

function trackChannels(page) {
  const channelsBySessionId = new Map();
  let newestChannel;

  page.on('response', (response) => {
    const { origin, pathname, searchParams } = new URL(response.url());
    if (!CHANNEL_PATH_PATTERN.test(pathname) || !response.ok()) return;

    // The request that opens a channel has no session id. The next request reveals it.
    const sessionId = searchParams.get('SID');
    if (!sessionId) {
      newestChannel = { targetIds: new Set() };
    } else if (!channelsBySessionId.has(sessionId)) {
      newestChannel.url = `${origin}${pathname}?${new URLSearchParams({ VER: 8, SID: sessionId })}`;
      channelsBySessionId.set(sessionId, newestChannel);
    }

    const body = response.request().postData();
    if (!body) return;
    const channel = channelsBySessionId.get(sessionId) ?? newestChannel;
    channel.requestId = Number(searchParams.get('RID'));
    recordMessages(channel, new URLSearchParams(body));
  });

  page.on('close', () => channelsBySessionId.forEach(closeChannel));
}

export function terminateChannelsOnClose(context) {
  context.on('page', trackChannels);
}
