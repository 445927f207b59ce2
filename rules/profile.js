export const ARMS = ["right", "left"];
export const NAME_MAX_LENGTH = 80;
