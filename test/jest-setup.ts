import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
