#pragma once

#include <algorithm>
#include <vector>

namespace cyclora {

// Returns the value that `share` of `values` lie below; 0 if there are none.
inline double computeQuantile(std::vector<double> values, double share) {
  if (values.empty()) return 0;
  const auto rank = std::min(static_cast<std::size_t>(share * values.size()), values.size() - 1);
  std::nth_element(values.begin(), values.begin() + rank, values.end());
  return values[rank];
}

inline double computeMedian(std::vector<double> values) { return computeQuantile(std::move(values), 0.5); }

// Returns where a parabola through three adjacent values peaks, relative to the middle one, their largest.
inline float interpolatePeak(float before, float middle, float after) {
  const float curvature = 2 * middle - before - after;
  return curvature > 0 ? (after - before) / (2 * curvature) : 0;
}

// Returns at most `maxCount` evenly spaced items.
template <typename Item>
std::vector<Item> sampleEvenly(const std::vector<Item>& items, std::size_t maxCount) {
  const std::size_t count = std::min(items.size(), maxCount);
  std::vector<Item> sample;
  sample.reserve(count);
  for (std::size_t index = 0; index < count; ++index) sample.push_back(items[index * items.size() / count]);
  return sample;
}

}  // namespace cyclora
