import { HOME_STATES } from '../gallery';
import { testScreenLayouts } from './testScreenLayouts';

testScreenLayouts(HOME_STATES);
