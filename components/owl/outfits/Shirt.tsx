import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface ShirtProps {
  color: string;
  stripeColor?: string;
}

/** Covers the owl's body from the chin down. */
export function Shirt({ color, stripeColor }: ShirtProps): ReactElement {
  return (
    <>
      <Path
        d="M26 110c20 12 30 13 46 13 10 0 16 5 28 5s18-5 28-5c16 0 26-1 46-13-2 48-31 75-74 75s-72-27-74-75z"
        fill={color}
      />
      {stripeColor && (
        <Path
          d="M32 131q68 20 136 0M38 147q62 18 124 0M52 164q48 12 96 0"
          fill="none"
          stroke={stripeColor}
          strokeWidth={7}
        />
      )}
    </>
  );
}
