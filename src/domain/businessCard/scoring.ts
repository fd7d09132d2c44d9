import { maxBy, sumBy } from 'es-toolkit';

/** A weight, and whether (or from 0 to 1, how far) it applies. */
export type Evidence = [weight: number, strength: boolean | number];

/** Returns the candidate with the highest sum of evidence, unless that sum is below `minScore`. */
export function findBestCandidate<Candidate>(
  candidates: Candidate[],
  minScore: number,
  listEvidence: (candidate: Candidate) => Evidence[],
): Candidate | undefined {
  const scoredCandidates = candidates.map(candidate => ({
    candidate,
    score: sumBy(
      listEvidence(candidate),
      ([weight, strength]) => weight * Number(strength),
    ),
  }));
  return maxBy(
    scoredCandidates.filter(({ score }) => score >= minScore),
    ({ score }) => score,
  )?.candidate;
}
