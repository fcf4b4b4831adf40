import {useEffect, useRef} from 'react';

/** react-native-modal without its animations. */
export const ImmediateModal = ({isVisible, onModalHide, children}) => {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    const hasClosed = wasVisible.current && !isVisible;
    wasVisible.current = isVisible;
    if (hasClosed) {
      onModalHide?.();
    }
  });
  return isVisible ? children : null;
};
