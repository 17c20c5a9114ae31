import NetInfo, { useNetInfo } from "@react-native-community/netinfo";

// Left on, this check would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Until the system knows, the app tries the network.
const hasConnection = ({ isConnected }) => isConnected !== false;

export const isOnline = async () => hasConnection(await NetInfo.refresh());

export const useIsOnline = () => hasConnection(useNetInfo());
