// A browser does this much by itself, which keeps expo-image out of a first visit's download.
export const Photo = ({ uri, style }) => (
  <img src={uri} alt="" style={{ ...style, objectFit: "cover" }} />
);
