import { useWindowDimensions } from 'react-native';

const THREE_COLUMNS = 1340;

/** A desk with room for three columns beside the sidebar. */
export const useIsBroad = () => useWindowDimensions().width >= THREE_COLUMNS;
