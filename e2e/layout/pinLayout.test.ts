import { PIN_STATES } from '../gallery';
import { testScreenLayouts } from './testScreenLayouts';

testScreenLayouts(PIN_STATES);
