import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ThunkServices } from '../../shared/state';
import type { State } from './rootReducer';

// The lower layers cannot import from app, so they get the store's types from here.
declare global {
  type RootState = State;
  type AppDispatch = ThunkDispatch<State, ThunkServices, UnknownAction>;
}
