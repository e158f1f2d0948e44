import { type Grade, GRADES } from '@/domain/subjects';

/** Returns the grade in a class name such as "2b", or null if it names none or several. */
export function inferGrade(className: string): Grade | null {
  const numbers = className.match(/\d+/g)?.map(Number) ?? [];
  const [grade, ...otherGrades] = GRADES.filter((candidate) => numbers.includes(candidate));
  return grade && otherGrades.length === 0 ? grade : null;
}
