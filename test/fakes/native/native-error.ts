/** Creates an error in the shape with which an Expo module rejects. */
export function createNativeError(code: string, message = `Native call rejected with code=${code}`): Error {
  return Object.assign(new Error(message), { code });
}
