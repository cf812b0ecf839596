import type { Catalog, CatalogPaper, PackRef } from '@medha/core/bank/catalog';
import { examIdOf, TRACKS, type Track } from '@medha/core/bank/exams';
import Archive from 'lucide-react-native/icons/archive';

import { subjectEmblem, TRACK_EMBLEMS } from '@/components/emblems';
import type { Installed } from '@/downloads/selection';
import type { Locale } from '@/i18n';
import { paperName } from '@/lib/paperName';

export interface NamedPack extends PackRef {
  title: string;
  contents: string;
}

/** Packs that are downloaded or deleted together: a subject, or an exam's papers. */
export interface Shelf {
  id: string;
  title: string;
  emblem: ReturnType<typeof subjectEmblem>;
  packs: NamedPack[];
}

const filled = (shelves: Shelf[]): Shelf[] => shelves.filter(({ packs }) => packs.length > 0);

export const subjectShelves = ({ subjects, chapters }: Catalog, { t, nameOf }: Locale): Shelf[] =>
  filled(
    subjects.map((subject) => {
      const packs: NamedPack[] = chapters
        .filter(({ subjectId, questionCount }) => subjectId === subject.id && questionCount > 0)
        .map((chapter) => ({
          ...chapter,
          title: nameOf(chapter),
          contents: t('common.questions', { count: chapter.questionCount }),
        }));
      if (subject.tipCount > 0) {
        packs.push({
          ...subject,
          title: t('tips.title', { subject: nameOf(subject) }),
          contents: t('practice.tipCount', { count: subject.tipCount }),
        });
      }
      return { id: subject.id, title: nameOf(subject), emblem: subjectEmblem(subject.id), packs };
    }),
  );

/** The candidate's targets first. */
export function paperShelves(
  { papers }: Catalog,
  targets: readonly Track[],
  locale: Locale,
): Shelf[] {
  const { t } = locale;
  const named = (paper: CatalogPaper): NamedPack => {
    const questions = t('common.questions', { count: paper.questionCount });
    const title = paperName(paper, locale);
    return {
      ...paper,
      title: paper.kind === 'model' ? `${title} · ${t('downloads.model')}` : title,
      contents: questions,
    };
  };
  const shelves = new Map<string, Shelf>();
  for (const track of new Set([...targets, ...TRACKS])) {
    for (const paper of papers.filter((each) => each.track === track)) {
      const id = `${track} ${examIdOf(paper)}`;
      const title = paperName({ ...paper, year: null }, locale);
      const shelf = shelves.get(id) ?? { id, title, emblem: TRACK_EMBLEMS[track], packs: [] };
      shelf.packs.push(named(paper));
      shelves.set(id, shelf);
    }
  }
  return [...shelves.values()];
}

/** What is installed of these shelves, and last the packs that the catalog does not list. */
export function savedShelves(listed: Shelf[], installed: Installed, { t }: Locale): Shelf[] {
  const listedIds = new Set(listed.flatMap(({ packs }) => packs.map(({ packId }) => packId)));
  const unlisted = [...installed.values()]
    .filter(({ id }) => !listedIds.has(id))
    .map(({ id, kind, version, questionCount }) => ({
      packId: id,
      packVersion: version,
      packBytes: 0,
      title: t(kind === 'tournament' ? 'downloads.tournament' : 'downloads.withdrawn'),
      contents: t('common.questions', { count: questionCount }),
    }));
  return filled([
    ...listed.map((shelf) => ({
      ...shelf,
      packs: shelf.packs.filter(({ packId }) => installed.has(packId)),
    })),
    {
      id: 'unlisted packs',
      title: t('downloads.other'),
      emblem: { icon: Archive, tone: 'neutral' },
      packs: unlisted,
    },
  ]);
}
