import { type Grade, GRADES } from '@/modules/model/grade';

/** Higher is worse. A missing grade ranks below every grade. */
export function getGradeSeverity(grade: Grade | null): number {
  return grade === null ? -1 : GRADES.indexOf(grade);
}

export function isWorseGrade(grade: Grade | null, otherGrade: Grade | null): boolean {
  return getGradeSeverity(grade) > getGradeSeverity(otherGrade);
}
