import { SETUP_STATES } from '../gallery';
import { testScreenLayouts } from './testScreenLayouts';

testScreenLayouts(SETUP_STATES);
