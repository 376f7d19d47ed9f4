import { useState } from 'react';

/**
 * The state of a dialog or sheet that acts on one of several records. `target` is
 * kept after closing, so that the overlay stays mounted and can report a late success.
 */
export function useOverlayTarget<Target>() {
  const [target, setTarget] = useState<Target>();
  const [visible, setVisible] = useState(false);

  return {
    target,
    overlayProps: { visible, onClose: () => setVisible(false) },
    openOverlay(nextTarget: Target) {
      setTarget(nextTarget);
      setVisible(true);
    },
  };
}
