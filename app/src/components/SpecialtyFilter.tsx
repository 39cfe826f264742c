import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { specialtyIcon } from '../constants/specialties';
import { Chip } from './Chips';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tick } from './Toggles';

interface Props {
  specialties: string[];
  value: string | undefined;
  onChange(specialty: string | undefined): void;
}

export function SpecialtyFilter({ specialties, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ?? t('common.specialty')}
        aria-label={`${t('common.specialty')}: ${value ?? t('common.allSpecialties')}`}
        chosen={value !== undefined}
        trailingIcon="chevronDown"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('common.specialty')} onClose={() => setOpen(false)}>
          {[undefined, ...specialties].map((specialty) => (
            <Row
              key={specialty ?? ''}
              role="radio"
              aria-checked={specialty === value}
              icon={specialty ? specialtyIcon(specialty) : 'libraryBig'}
              title={specialty ?? t('common.allSpecialties')}
              trailing={<Tick round checked={specialty === value} />}
              onPress={() => {
                setOpen(false);
                onChange(specialty);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
