import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface Props {
  hasChanges: boolean;
  onDiscard?: () => void;
  message?: string;
}

/**
 * Asks before Back discards unsaved changes. Other ways out, such as the Home button or `pop`
 * after a save, pass through.
 */
export function DiscardPrompt({ hasChanges, onDiscard, message }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setIsAsking(true);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardChanges(): void {
    setIsAsking(false);
    onDiscard?.();
    navigation.dispatch(StackActions.pop());
  }

  if (!isAsking) {
    return null;
  }
  return (
    <DiscardDialog
      message={message}
      onKeepEditing={() => setIsAsking(false)}
      onDiscard={discardChanges}
    />
  );
}
