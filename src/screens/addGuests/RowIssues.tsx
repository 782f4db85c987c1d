import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { RowIssue } from '../../domain/guestList/types';
import { useLocalization } from '../../i18n/useLocalization';

const COLLAPSED_ISSUE_COUNT = 4;

interface RowIssuesProps {
  issues: RowIssue[];
}

export function RowIssues({ issues }: RowIssuesProps) {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  if (issues.length === 0) {
    return null;
  }
  const shownIssues = isExpanded ? issues : issues.slice(0, COLLAPSED_ISSUE_COUNT);
  const messages = shownIssues.map(({ type, ...rowNumbers }) =>
    t(`import.issue.${type}`, rowNumbers),
  );
  return (
    <>
      <Callout severity="warning" message={messages.join('\n\n')} />
      {shownIssues.length < issues.length && (
        <Button
          variant="small"
          tone="plain"
          label={t('import.showAllIssues', { issueCount: issues.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
