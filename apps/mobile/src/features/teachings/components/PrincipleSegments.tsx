import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

const SEGMENTS = ['learn', 'quotes', 'practice'] as const;
export type PrincipleSegment = (typeof SEGMENTS)[number];

interface PrincipleSegmentsProps {
  value: PrincipleSegment;
  onChange: (segment: PrincipleSegment) => void;
}

/** Three equal segments cannot fit enlarged text, so the compact layout uses scrolling chips. */
export function PrincipleSegments({ value, onChange }: PrincipleSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const options = SEGMENTS.map((segment) => ({
    value: segment,
    label: t(`teachings.segments.${segment}`),
  }));
  if (!isCompact) {
    return <SegmentedControl options={options} value={value} onChange={onChange} />;
  }
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
