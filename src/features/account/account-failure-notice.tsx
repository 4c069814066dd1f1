import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { AccountFailure } from '@/modules/account/account-request';

type FailurePresentation = { icon: LucideIcon; title: string; message: string };

const FAILURE_PRESENTATIONS: Record<AccountFailure, FailurePresentation> = {
  offline: {
    icon: CircleOff,
    title: 'No connection',
    message: 'Connect to Wi-Fi or cellular data, then try again.',
  },
  unreachable: {
    icon: CloudOff,
    title: 'Wayping’s servers can’t be reached',
    message: 'Check that this network has internet access, then try again.',
  },
  timeout: {
    icon: Clock,
    title: 'That took too long',
    message: 'Try again on a better connection.',
  },
  rateLimited: {
    icon: Clock,
    title: 'Too many attempts',
    message: 'Wait a few minutes, then try again.',
  },
  invalidCredentials: {
    icon: CircleAlert,
    title: 'Wrong email or password',
    message: 'Check both, or reset your password.',
  },
  invalidEmail: {
    icon: CircleAlert,
    title: 'That email address isn’t valid',
    message: 'Check it for typing mistakes.',
  },
  emailInUse: {
    icon: CircleAlert,
    title: 'This email already has an account',
    message: 'Sign in instead, or use another address.',
  },
  weakPassword: {
    icon: CircleAlert,
    title: 'That password is too easy to guess',
    message: 'Choose a longer one, with letters, numbers and symbols.',
  },
  accountDisabled: {
    icon: CircleAlert,
    title: 'This account has been disabled',
    message: 'Every test still works without an account.',
  },
  permissionDenied: {
    icon: CircleAlert,
    title: 'Your sign-in has expired',
    message: 'Sign in again from Settings, then try again.',
  },
  storageError: {
    icon: CircleAlert,
    title: 'Account deleted, but this phone’s storage is full',
    message: 'Its tests are still on this phone. Free some space, then open Wayping again.',
  },
  unknown: {
    icon: CircleAlert,
    title: 'Something went wrong',
    message: 'Check your connection and try again in a moment.',
  },
};

type AccountFailureNoticeProps = { failure: AccountFailure; title?: string };

export function AccountFailureNotice({
  failure,
  title = FAILURE_PRESENTATIONS[failure].title,
}: AccountFailureNoticeProps): ReactElement {
  useAnnouncement(title);
  return <Notice tone="poor" {...FAILURE_PRESENTATIONS[failure]} title={title} />;
}
