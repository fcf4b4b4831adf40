import {useEffect, useState} from 'react';
import type {PermissionName, PermissionStatus} from '../services/permissions';
import {useIsInForeground} from './appLifecycle';
import {useIsScreenVisible} from './navigation';
import {useServices} from './services';

interface PermissionState {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt if the user has not answered it yet. */
  request(): Promise<PermissionStatus>;
}

/** Reads the status again when the user returns, such as from the system settings. */
export const usePermissionStatus = (name: PermissionName): PermissionState => {
  const {permissions} = useServices();
  const isInForeground = useIsInForeground();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isInForeground && isVisible) {
      permissions.getStatus(name).then(setStatus);
    }
  }, [isInForeground, isVisible, name, permissions]);

  return {
    status,
    request: async () => {
      const answer = await permissions.request(name);
      setStatus(answer);
      return answer;
    },
  };
};
