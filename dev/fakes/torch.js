import { useEffect } from 'react';

export function createFakeTorch() {
  const torch = { Torch, isAvailable: true, isOn: false };

  function Torch() {
    useEffect(turnOnTorch, []);
    return null;
  }

  function turnOnTorch() {
    torch.isOn = true;
    return () => {
      torch.isOn = false;
    };
  }

  return torch;
}
