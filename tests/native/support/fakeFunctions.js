// firebase/functions with handlers that the test supplies.

let handlersByName = {};

/** `handlers` is { [callable name]: (data) => result }. Any other callable returns {}. */
export function setCallableHandlers(handlers) {
  handlersByName = handlers;
}

export const functionsModule = {
  getFunctions: () => ({}),
  httpsCallable: (functions, deployedName) => async (data) => {
    const handler = handlersByName[deployedName.replace(/^api-/, '')];
    return { data: handler ? await handler(data) : {} };
  },
};
