import { EDITOR_STATES } from '../gallery';
import { testScreenLayouts } from './testScreenLayouts';

testScreenLayouts(EDITOR_STATES);
