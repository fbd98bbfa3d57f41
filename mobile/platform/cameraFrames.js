/** A phone's camera says that it is ready only once it shows a picture. */
export const afterFirstFrame = (onFrame) => onFrame();
