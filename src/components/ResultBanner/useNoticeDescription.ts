import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectOpenCount } from '../../store/selectors';
import { describeNotice, type NoticeDescription } from './describeNotice';

/** Describes the open stop's current notice. Without one, a count does not render the caller. */
export function useNoticeDescription(): NoticeDescription | null {
  const localization = useLocalization();
  const notice = useAppSelector(state => state.counter.notice);
  const count = useAppSelector(state => (state.counter.notice ? selectOpenCount(state) : null));
  return notice && count && describeNotice(notice, count, localization);
}
