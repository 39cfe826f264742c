import type { Attempt } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uncoveredFindings } from '../../utils/attempt';
import { Badge } from '../Badge';
import { Panel } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

export function FindingsSheet({
  attempt,
  onClose,
}: {
  attempt: Attempt;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const findings = uncoveredFindings(attempt);
  const total = attempt.case.findingCount;
  const remaining = total - findings.length;
  return (
    <Sheet
      title={t('findings.title')}
      message={t(
        remaining === 0
          ? 'findings.all'
          : findings.length === 0
            ? 'findings.none'
            : 'findings.some',
      )}
      aside={
        <Badge tone="accent" label={t('findings.count', { uncovered: findings.length, total })} />
      }
      onClose={onClose}
    >
      <Panel>
        {findings.map(({ id, label }) => (
          <Row key={id} icon="circleCheck" title={label} />
        ))}
        {remaining > 0 && (
          <Row disabled icon="circleDashed" title={t('findings.remaining', { count: remaining })} />
        )}
      </Panel>
    </Sheet>
  );
}
