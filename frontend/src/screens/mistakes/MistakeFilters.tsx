import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip, FilterTabs, Row, SelectSheet, type Choice } from '@/components/ui';
import { useChapterName } from '@/hooks/useChapterName';
import { useLocale } from '@/i18n';

import { chapterIdsOf, type SubjectGroup } from './grouping';

export interface Filters {
  subjectId: string | null;
  chapterId: string | null;
  minWrong: number;
  dueOnly: boolean;
}

export const NO_FILTERS: Filters = {
  subjectId: null,
  chapterId: null,
  minWrong: 1,
  dueOnly: false,
};

interface MenuChipProps<T> {
  title: string;
  /** The first is "no filter". */
  options: Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

function MenuChip<T>({ title, options, value, onChange }: MenuChipProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const active = options.slice(1).find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        icon={ChevronDown}
        label={active?.label ?? title}
        selected={Boolean(active)}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        title={title}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface MistakeFiltersProps {
  /** Every mistake, filtered or not. */
  groups: SubjectGroup[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function MistakeFilters({ groups, filters, onChange }: MistakeFiltersProps): ReactElement {
  const { t, nameOf, format } = useLocale();
  const chapterName = useChapterName();
  const set = (change: Partial<Filters>): void => onChange({ ...filters, ...change });
  const subjects = groups.flatMap(({ subject, mistakes }) =>
    subject
      ? [{ value: subject.id, label: `${nameOf(subject)} ${format.number(mistakes.length)}` }]
      : [],
  );
  const chapters = groups
    .filter(({ subject }) => subject && (filters.subjectId ?? subject.id) === subject.id)
    .flatMap(({ mistakes }) => chapterIdsOf(mistakes).sort())
    .map((id) => ({ value: id, label: chapterName(id) }));
  return (
    <>
      <FilterTabs<string | null>
        options={[{ value: null, label: t('common.all') }, ...subjects]}
        value={filters.subjectId}
        onChange={(subjectId) => set({ subjectId, chapterId: null })}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row>
          <Chip
            icon={CalendarClock}
            label={t('mistakes.due')}
            selected={filters.dueOnly}
            onPress={() => set({ dueOnly: !filters.dueOnly })}
          />
          <MenuChip<string | null>
            title={t('mistakes.chapter')}
            options={[{ value: null, label: t('mistakes.anyChapter') }, ...chapters]}
            value={filters.chapterId}
            onChange={(chapterId) => set({ chapterId })}
          />
          <MenuChip
            title={t('mistakes.timesWrong')}
            options={[1, 2, 3, 5].map((count) => ({
              value: count,
              label: t(count === 1 ? 'mistakes.anyTimes' : 'mistakes.atLeast', { count }),
            }))}
            value={filters.minWrong}
            onChange={(minWrong) => set({ minWrong })}
          />
        </Row>
      </ScrollView>
    </>
  );
}
