import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DraftStep } from '../redux/draft/draft';
import type { SignInMode } from '../redux/sign-in-slice';
import type { LocalFile } from '../services/files/types';
import type { Address, Document, ProofDifference } from '../types/api';

export type TabParamList = {
  Queue: undefined;
  Institutions: undefined;
  Requests: undefined;
  Profile: undefined;
};

/** A step with either parameter is opened above a later step, and returns to it. */
interface StepParams {
  /** Set by a Change link on the Review step. */
  returnsToReview?: true;
  /** Set by "Edit address" on the Documents step: the field to focus. */
  differingField?: ProofDifference['field'];
}

export type NewRequestParamList = Record<DraftStep, StepParams | undefined> & {
  PhotoCheck: { documentKey: string };
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { mode: SignInMode };
  CompleteProfile: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Open it with `useOpenDraft`, which prepares the draft. */
  NewRequest: NavigatorScreenParams<NewRequestParamList>;
  RequestDetail: { requestId: string };
  DocumentViewer: {
    /** An uploaded document, or a draft's file on this device. */
    source: Document | LocalFile;
    /** All documents of the request that `source` belongs to, which the viewer can switch between. */
    documents?: Document[];
    /** Stays visible above the document, for comparison with it. */
    pinned?: { name: string; memberNames?: string[]; address: Address };
  };
  EditProfile: undefined;
  DataUse: undefined;
  Devices: undefined;
  ChangeEmail: undefined;
  /** `isLinked` is set when another review links to the request: it is shown, and not claimed. */
  ReviewRequest: { requestId: string; isLinked?: boolean };
  QueueSearch: undefined;
  FraudReports: undefined;
  FailedEmails: undefined;
  Overview: undefined;
  /** `initialName` prefills the name of a new institution. */
  InstitutionForm: { institutionId?: string; initialName?: string } | undefined;
  ImportInstitutions: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;

export type NewRequestScreenProps<Route extends keyof NewRequestParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<NewRequestParamList, Route>,
    NativeStackScreenProps<RootStackParamList>
  >;

export type TabScreenProps<Route extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Route>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
