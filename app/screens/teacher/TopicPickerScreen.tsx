import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { Screen } from '@/components/common/Screen';
import { GradeSelector } from '@/components/profiles/GradeSelector';
import {
  findLatestAssignment,
  getTopicAssignmentState,
} from '@/components/teacher/classAssignments';
import { Section } from '@/components/teacher/Section';
import { SubjectSelector } from '@/components/teacher/SubjectSelector';
import { TopicCard } from '@/components/teacher/TopicCard';
import { useCatalog } from '@/hooks/useCatalog';
import { useClassQuery } from '@/hooks/useClassQueries';

import type { TeacherScreenProps } from '../../navigation/routes';

export function TopicPickerScreen({
  navigation,
  route,
}: TeacherScreenProps<'TopicPicker'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('teacher');
  const catalog = useCatalog();
  const assignments = useClassQuery(classId).data?.assignments ?? [];
  const latestAssignment = findLatestAssignment(assignments);
  const latestTopic = catalog.topics.find(({ id }) => id === latestAssignment?.topicId);
  const [subject, setSubject] = useState(latestTopic?.subject ?? 'mathematics');
  const [grade, setGrade] = useState(route.params.grade);
  const topics = catalog.topics.filter(
    (topic) => topic.subject === subject && topic.grade === grade,
  );

  return (
    <Screen isWide title={t('newAssignment.topicTitle')} onBack={navigation.goBack}>
      <SubjectSelector value={subject} onChange={setSubject} />
      <Section title={t('editor.grade')}>
        <GradeSelector value={grade} onChange={setGrade} />
      </Section>
      <Section title={t('newAssignment.topic')}>
        <CardGrid>
          {topics.map((topic) => (
            <TopicCard
              key={topic.id}
              topic={topic}
              assignmentState={getTopicAssignmentState(assignments, topic.id)}
              onPress={() => navigation.navigate('NewAssignment', { classId, topic })}
            />
          ))}
        </CardGrid>
      </Section>
    </Screen>
  );
}
