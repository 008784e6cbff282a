import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type MismatchSubscriber,
  type RouterMismatch,
  useLinkPppSecretMutation,
} from '@/services/api';
import { IsolateDialog } from '@/shared/connection/IsolateDialog';
import { RestoreDialog } from '@/shared/connection/RestoreDialog';
import { useSecretCorrection } from '@/shared/connection/useSecretCorrection';
import type { Selection } from '@/shared/form/rules';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionSheet, type MenuAction } from '@/shared/overlay/ActionMenu';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { SubscriberPicker } from '@/shared/pickers/SubscriberPicker';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

import { SecretImportSheet } from '../components/SecretImportSheet';
import { UnlinkedSecretPicker } from '../components/UnlinkedSecretPicker';
import { describeMismatch } from '../describeMismatch';

const FIX_APPEARANCES = {
  unblock: { icon: 'lan-connect', tone: 'success' },
  block: { icon: 'lan-disconnect', tone: 'danger' },
  isolate: { icon: 'account-lock-outline', tone: 'danger' },
  restore: { icon: 'account-check-outline', tone: 'success' },
  createSecret: { icon: 'key-plus', tone: 'brand' },
  addUsername: { icon: 'pencil-outline', tone: 'brand' },
  linkSecret: { icon: 'link-variant', tone: 'info' },
  linkSubscriber: { icon: 'link-variant', tone: 'info' },
  importSecret: { icon: 'account-plus-outline', tone: 'brand' },
  openSubscriber: { icon: 'account-outline', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/**
 * Returns `showFixes`, which opens the fixes of a mismatch, and the `overlay` that the screen must
 * render. The state is not kept in a row, which FlashList recycles.
 */
export function useMismatchFixes(routerId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmCorrection = useSecretCorrection();
  const confirmLink = useLinkConfirmation(routerId);
  const [selectedMismatch, setSelectedMismatch] = useState<RouterMismatch>();
  const [overlay, setOverlay] = useState<ReactNode>(null);
  const onClose = () => setOverlay(null);

  function buildFix(name: keyof typeof FIX_APPEARANCES, onPress: () => void): MenuAction {
    const title = t(`routers.fixes.${name}`);
    return { ...FIX_APPEARANCES[name], title, subtitle: t(`routers.fixHints.${name}`), onPress };
  }

  function listSecretFixes(pppUsername: string): MenuAction[] {
    const picker = (
      <SubscriberPicker
        title={t('routers.fixes.linkSubscriber')}
        onSelect={subscriber => confirmLink(subscriber, pppUsername)}
        onClose={onClose}
      />
    );
    const importSheet = (
      <SecretImportSheet routerId={routerId} pppUsernames={[pppUsername]} onClose={onClose} />
    );
    return [
      buildFix('linkSubscriber', () => setOverlay(picker)),
      buildFix('importSecret', () => setOverlay(importSheet)),
    ];
  }

  function listMissingSecretFixes(subscriber: MismatchSubscriber, hasUsername: boolean) {
    const params = { subscriberId: subscriber.id };
    const picker = (
      <UnlinkedSecretPicker
        routerId={routerId}
        onSelect={pppUsername => confirmLink(subscriber, pppUsername)}
        onClose={onClose}
      />
    );
    return [
      hasUsername
        ? buildFix('createSecret', () => navigation.navigate('PppSecretForm', params))
        : buildFix('addUsername', () => navigation.navigate('SubscriberForm', params)),
      buildFix('linkSecret', () => setOverlay(picker)),
    ];
  }

  function listStatusFixes(subscriber: MismatchSubscriber): MenuAction[] {
    const dialogProps = { subscriber, onClose };
    const correctSecret = () => confirmCorrection(subscriber);
    switch (subscriber.status) {
      case 'active':
        return [
          buildFix('unblock', correctSecret),
          buildFix('isolate', () => setOverlay(<IsolateDialog {...dialogProps} />)),
        ];
      case 'isolated':
        return [
          buildFix('block', correctSecret),
          buildFix('restore', () => setOverlay(<RestoreDialog {...dialogProps} />)),
        ];
      case 'terminated':
        return [buildFix('block', correctSecret)];
    }
  }

  function listFixes({ subscriber, secret, pppUsername }: RouterMismatch): MenuAction[] {
    if (!subscriber) return pppUsername ? listSecretFixes(pppUsername) : [];
    const params = { subscriberId: subscriber.id };
    return [
      ...(secret
        ? listStatusFixes(subscriber)
        : listMissingSecretFixes(subscriber, pppUsername !== null)),
      buildFix('openSubscriber', () => navigation.navigate('SubscriberDetail', params)),
    ];
  }

  const fixSheet = selectedMismatch && (
    <ActionSheet
      title={describeMismatch(selectedMismatch).title}
      actions={listFixes(selectedMismatch)}
      onClose={() => setSelectedMismatch(undefined)}
    />
  );
  return { showFixes: setSelectedMismatch, overlay: fixSheet ?? overlay };
}

function useLinkConfirmation(routerId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [linkSecret] = useLinkPppSecretMutation();

  return ({ id: subscriberId, name }: Selection, pppUsername: string) =>
    confirm({
      icon: 'link-variant',
      title: t('routers.link.title', { pppUsername, name }),
      message: t('routers.link.message'),
      confirmLabel: t('routers.link.action'),
      async onConfirm() {
        await linkSecret({ routerId, secretLinkRequest: { pppUsername, subscriberId } }).unwrap();
        toast.showSuccess(t('routers.link.done'));
      },
    });
}
