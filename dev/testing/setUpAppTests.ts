import { configure } from '@testing-library/react-native';
import { assertNoReportedErrors } from './createTestApp';

// The first render of a file also compiles React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });

afterEach(assertNoReportedErrors);
