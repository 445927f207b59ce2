import NetInfo from "@react-native-community/netinfo";

// Only the link matters: our server may be on a network with no internet, and NetInfo's probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false));
