const PLANT_MATCH_RADIUS_CM = 8;
const WEED_MATCH_RADIUS_CM = 10;
const MIN_RECALLED_WEED_AREA_CM2 = 10;

/** Greedy one-to-one matching, nearest pairs first. Maps each matched label to its detection. */
export function matchPoints(labels, detections, radius) {
  const pairs = [];
  for (const label of labels) {
    for (const detection of detections) {
      if (Math.abs(label.x - detection.x) > radius) continue;
      const distance = Math.hypot(label.x - detection.x, label.y - detection.y);
      if (distance <= radius) pairs.push({ label, detection, distance });
    }
  }
  const matches = new Map();
  const matchedDetections = new Set();
  for (const { label, detection } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (matches.has(label) || matchedDetections.has(detection)) continue;
    matches.set(label, detection);
    matchedDetections.add(detection);
  }
  return matches;
}

function addF1(precision, recall) {
  return { precision, recall, f1: (2 * precision * recall) / (precision + recall) };
}

/** `labelledImages` and `analyses` are parallel arrays. */
export function scorePlants(labelledImages, analyses, gsdCm) {
  let [labelCount, detectionCount, matchCount, absoluteError] = [0, 0, 0, 0];
  labelledImages.forEach(({ plants: labels }, index) => {
    const detections = analyses[index].plants;
    labelCount += labels.length;
    detectionCount += detections.length;
    matchCount += matchPoints(labels, detections, PLANT_MATCH_RADIUS_CM / gsdCm).size;
    absoluteError += Math.abs(detections.length - labels.length);
  });
  return {
    meanAbsoluteError: absoluteError / labelledImages.length,
    errorPct: (100 * absoluteError) / labelCount,
    biasPct: 100 * (detectionCount / labelCount - 1),
    ...addF1(matchCount / detectionCount, matchCount / labelCount),
  };
}

/** Precision is over all labelled weeds, and recall over those of 10 cm² or more. */
export function scoreWeeds(labelledImages, analyses, gsdCm) {
  let [detectionCount, matchCount, largeCount, largeMatchCount] = [0, 0, 0, 0];
  labelledImages.forEach(({ weeds: labels }, index) => {
    const detections = analyses[index].weeds;
    const matches = matchPoints(labels, detections, WEED_MATCH_RADIUS_CM / gsdCm);
    const large = labels.filter(({ areaPx }) => areaPx * gsdCm ** 2 >= MIN_RECALLED_WEED_AREA_CM2);
    detectionCount += detections.length;
    matchCount += matches.size;
    largeCount += large.length;
    largeMatchCount += large.filter((label) => matches.has(label)).length;
  });
  return addF1(matchCount / detectionCount, largeMatchCount / largeCount);
}
