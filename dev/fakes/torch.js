import { useEffect, useEffectEvent } from 'react';

export function createFakeTorch() {
  const torch = {
    Torch,
    isAvailable: true,
    isOn: false,
    /** False simulates a camera that fails to start. */
    canStartCamera: true,
  };

  function Torch({ onError }) {
    const handleMount = useEffectEvent(() => turnOnTorch(onError));
    useEffect(() => handleMount(), []);
    return null;
  }

  function turnOnTorch(onError) {
    torch.isOn = torch.canStartCamera;
    if (!torch.canStartCamera) {
      onError({ message: 'Camera could not be started' });
    }
    return () => {
      torch.isOn = false;
    };
  }

  return torch;
}
