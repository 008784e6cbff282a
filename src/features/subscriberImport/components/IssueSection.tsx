import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRowError } from '@/services/api';
import { formatInteger } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Sheet } from '@/shared/overlay/Sheet';
import { Card } from '@/shared/ui/Card';
import { ListGroup, ListRow, Summary, type SummaryProps } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

const VISIBLE_ISSUE_COUNT = 5;

type RowIssue = Omit<ImportRowError, 'code'>;

interface IssueSectionProps<Issue> {
  title: string;
  tone: 'danger' | 'warning';
  issues: Issue[];
  getCause: (issue: Issue) => string;
}

/** The first issues, and all of them in a sheet: a file can have thousands. */
export function IssueSection<Issue extends RowIssue>(props: IssueSectionProps<Issue>) {
  const { title, tone, issues, getCause } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (issues.length === 0) return null;

  const items = issues.map((issue, index) => ({ id: String(index), issue }));
  const seeAll = {
    label: t('subscriberImport.report.seeAll', { value: formatInteger(issues.length) }),
    onPress: () => setIsSheetOpen(true),
  };

  function describeIssue(issue: Issue): SummaryProps {
    return {
      icon: tone === 'danger' ? 'close-circle-outline' : 'alert-outline',
      tone,
      title: joinDetails(t('subscriberImport.report.row', { number: issue.row }), issue.column),
      subtitle: (
        <>
          {issue.value ? (
            <Text variant="label" tone={tone}>
              “{issue.value}”
            </Text>
          ) : null}
          <Text variant="caption">{getCause(issue)}</Text>
        </>
      ),
    };
  }

  return (
    <Section title={title} action={issues.length > VISIBLE_ISSUE_COUNT ? seeAll : undefined}>
      <ListGroup>
        {items.slice(0, VISIBLE_ISSUE_COUNT).map(({ id, issue }) => (
          <ListRow key={id} {...describeIssue(issue)} />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <Sheet hasList title={title} onClose={() => setIsSheetOpen(false)}>
          <PagedList
            query={{ items, refetch: () => undefined }}
            empty={null}
            renderItem={({ issue }) => (
              <Card>
                <Summary {...describeIssue(issue)} />
              </Card>
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}
