import { useEffect } from 'react';
import { useAppDispatch } from '../../shared/state';
import { clearDraft, setDraft } from './adminSessionSlice';

/** Registers a form's unsaved input, so that automatic relock shows its countdown first. */
export function useFormDraft(hasInput: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!hasInput) {
      return undefined;
    }
    dispatch(setDraft({ form: true }));
    return () => {
      dispatch(clearDraft('form'));
    };
  }, [dispatch, hasInput]);
}
