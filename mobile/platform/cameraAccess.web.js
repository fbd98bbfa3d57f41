// Not expo-camera's: it reports a missing camera as denied, and would join a first visit's download.

export async function readCameraAccess() {
  // Over plain HTTP there is no `mediaDevices`.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(({ kind }) => kind === "videoinput")) return "absent";
  // Firefox before 132 rejects this name.
  const permission = await navigator.permissions.query({ name: "camera" }).catch(() => null);
  return ["granted", "denied"].includes(permission?.state) ? permission.state : "askable";
}

export async function requestCameraAccess() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return "granted";
  } catch (error) {
    return error.name === "NotAllowedError" ? "denied" : "absent";
  }
}

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;
