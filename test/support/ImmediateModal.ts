import {useEffect, useRef} from 'react';

/** react-native-modal on iOS, without its animations. */
export const ImmediateModal = ({isVisible, onDismiss, children}) => {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    const hasClosed = wasVisible.current && !isVisible;
    wasVisible.current = isVisible;
    if (hasClosed) {
      onDismiss?.();
    }
  });
  return isVisible ? children : null;
};
