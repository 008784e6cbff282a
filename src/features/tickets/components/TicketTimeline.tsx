import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fieldLimits, type TicketSummary } from '@/services/api';
import { formatTimeOrDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Photo } from '@/shared/photos/Photo';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { isFinal } from '@/shared/tickets/ticketStatuses';
import { Card } from '@/shared/ui/Card';
import { IconCircle } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, spacing } from '@/theme';

import { TextEntrySheet } from './TextEntrySheet';
import { useTicketQueue } from '../hooks/useTicketQueue';
import { describeEntry, type TimelineEntry } from '../timeline';

interface TicketTimelineProps {
  ticket: TicketSummary;
  /** Oldest first. They are shown newest first. */
  entries: TimelineEntry[];
}

export function TicketTimeline({ ticket, entries }: TicketTimelineProps) {
  const { t } = useTranslation();
  const { addNote } = useTicketQueue(ticket);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noteAction = { label: t('tickets.timeline.addNote'), onPress: () => setIsSheetOpen(true) };
  return (
    <Section
      title={t('tickets.timeline.title')}
      action={isFinal(ticket.status) ? undefined : noteAction}
    >
      <Card style={{ gap: 0 }}>
        {[...entries].reverse().map(entry => (
          <TimelineRow key={entry.id} entry={entry} isLast={entry === entries[0]} />
        ))}
      </Card>
      {isSheetOpen && (
        <TextEntrySheet
          title={noteAction.label}
          label={t('tickets.timeline.kinds.note_added')}
          hint={t('tickets.timeline.noteHint')}
          limits={fieldLimits.TicketNoteRequest.text}
          onSubmit={addNote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }) {
  const styles = useStyles();
  const { icon, tone, title, text } = describeEntry(entry);
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconCircle icon={icon} tone={tone} size={36} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column grow gap="xs" style={!isLast && styles.spacedContent}>
        <View>
          <Row wrap style={styles.titleRow}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            {entry.isPending && <PendingBadge />}
          </Row>
          <Text variant="caption">
            {joinDetails(formatTimeOrDateTime(entry.createdAt), entry.actorName)}
          </Text>
        </View>
        {text !== '' && <Text selectable>{text}</Text>}
        {entry.photoUrl ? <Photo uri={entry.photoUrl} label={title} size={56} /> : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spacedContent: { paddingBottom: spacing.lg },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
}));
