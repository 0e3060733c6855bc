import { styled } from 'styled-components/native';

import { radii } from '../../theme/tokens';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Fill $color={color} style={{ width: `${percentage}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  align-self: stretch;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;

const Fill = styled.View<{ $color: string | undefined }>`
  height: 100%;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $color }) => $color ?? theme.colors.accent};
`;
