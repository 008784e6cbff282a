import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Sheet } from '@/shared/overlay/Sheet';
import { Card } from '@/shared/ui/Card';
import { ListGroup, ListRow, Summary, type SummaryProps } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { groupIssues, type IssueRange, type RowIssue } from '../issueRanges';

const VISIBLE_ISSUE_COUNT = 5;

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

  const items = groupIssues(issues).map((range, index) => ({ id: String(index), range }));
  const seeAll = {
    label: t('subscriberImport.report.seeAll', { value: formatInteger(issues.length) }),
    onPress: () => setIsSheetOpen(true),
  };

  function describeIssue({ issue, lastRow }: IssueRange<Issue>): SummaryProps {
    const rows =
      lastRow === issue.row
        ? t('subscriberImport.report.row', { number: issue.row })
        : t('subscriberImport.report.rowRange', { first: issue.row, last: lastRow });
    return {
      icon: tone === 'danger' ? 'close-circle-outline' : 'alert-outline',
      tone,
      title: joinDetails(rows, issue.column),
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
    <Section title={title} action={items.length > VISIBLE_ISSUE_COUNT ? seeAll : undefined}>
      <ListGroup>
        {items.slice(0, VISIBLE_ISSUE_COUNT).map(({ id, range }) => (
          <ListRow key={id} {...describeIssue(range)} />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <Sheet hasList title={title} onClose={() => setIsSheetOpen(false)}>
          <PagedList
            query={{ items, refetch: () => undefined }}
            empty={null}
            renderItem={({ range }) => (
              <Card>
                <Summary {...describeIssue(range)} />
              </Card>
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}
