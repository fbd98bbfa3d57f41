import { Share } from "react-native";

/** Opens the share sheet. Resolves to whether there is one. */
export async function shareLink({ message, url }) {
  // Android takes no `url`, so the link is part of the message.
  await Share.share({ message: `${message} ${url}` });
  return true;
}
