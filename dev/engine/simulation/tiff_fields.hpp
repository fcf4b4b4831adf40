#pragma once

#include <cmath>
#include <string>
#include <vector>

#include "io/metadata/tiff_directory.hpp"

namespace cyclora {

inline TiffField createTextField(const std::string& text) {
  return {TiffType::Ascii, Bytes(text.c_str(), text.c_str() + text.size() + 1)};
}

// `type` is Rational or SignedRational.
inline TiffField createRationalField(const std::vector<double>& values, TiffType type = TiffType::Rational) {
  constexpr int kDenominator = 1000000;
  std::vector<std::int64_t> terms;
  for (const double value : values) {
    terms.push_back(std::llround(value * kDenominator));
    terms.push_back(kDenominator);
  }
  return createTiffField(type, terms);
}

}  // namespace cyclora
