import type {Subscription} from '../../services/subscription';

type OwnershipListener = (isOwner: boolean) => void;

/**
 * Gives the camera to the preview that claimed it last. On Android, configuring
 * or closing one session unbinds every other, so only one may exist at a time.
 */
export interface CameraOwnership {
  claim(listener: OwnershipListener): Subscription;
}

export const createCameraOwnership = (): CameraOwnership => {
  let claims: OwnershipListener[] = [];
  const setClaims = (nextClaims: OwnershipListener[]): void => {
    claims.at(-1)?.(false);
    claims = nextClaims;
    claims.at(-1)?.(true);
  };
  return {
    claim: listener => {
      setClaims([...claims, listener]);
      return {
        remove: () => setClaims(claims.filter(claim => claim !== listener)),
      };
    },
  };
};
