import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { InterfacePicture } from '@/components/pictures/InterfacePicture';
import { GradeSelector } from '@/components/profiles/GradeSelector';
import { ChoiceTiles } from '@/components/teacher/ChoiceTiles';
import { EmptySection } from '@/components/teacher/EmptySection';
import { Section } from '@/components/teacher/Section';
import { TopicTile } from '@/components/teacher/TopicTile';
import type { Topic } from '@/domain/content/pack';
import { type Subject, SUBJECTS } from '@/domain/subjects';
import { useCatalog } from '@/hooks/useCatalog';
import { useClassQuery } from '@/hooks/useClassQueries';

import type { TeacherScreenProps } from '../../navigation/routes';

export function TopicPickerScreen({
  navigation,
  route,
}: TeacherScreenProps<'TopicPicker'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation(['teacher', 'common']);
  const [subject, setSubject] = useState<Subject>('mathematics');
  const [grade, setGrade] = useState(route.params.grade);
  const assignments = useClassQuery(classId).data?.assignments ?? [];
  const topics = useCatalog().topics.filter(
    (topic) => topic.subject === subject && topic.grade === grade,
  );

  const subjectOptions = SUBJECTS.map((value) => ({
    value,
    label: t(`common:subjectsShort.${value}`),
    leading: <InterfacePicture name={value} size={34} />,
  }));

  function describeTopic({ id, competenceArea }: Topic): string {
    const isAssigned = assignments.some(({ topicId }) => topicId === id);
    return isAssigned ? `${competenceArea}\n${t('newAssignment.alreadyAssigned')}` : competenceArea;
  }

  return (
    <Screen isWide title={t('newAssignment.topicTitle')} onBack={navigation.goBack}>
      <ChoiceTiles
        label={t('newAssignment.subject')}
        options={subjectOptions}
        value={subject}
        onChange={setSubject}
      />
      <Section title={t('editor.grade')}>
        <GradeSelector value={grade} onChange={setGrade} />
      </Section>
      {topics.length === 0 ? (
        <EmptySection
          title={t('newAssignment.noTopicsTitle')}
          message={t('newAssignment.noTopicsMessage')}
        />
      ) : (
        <Section title={t('newAssignment.topic')}>
          <CardGrid>
            {topics.map((topic) => (
              <ListRow
                key={topic.id}
                leading={<TopicTile topicId={topic.id} size={48} />}
                title={topic.title}
                description={describeTopic(topic)}
                onPress={() => navigation.navigate('NewAssignment', { classId, topic })}
              />
            ))}
          </CardGrid>
        </Section>
      )}
    </Screen>
  );
}
