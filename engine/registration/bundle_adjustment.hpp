#pragma once

#include "core/job_context.hpp"
#include "registration/camera_solution.hpp"

namespace cyclora {

enum class LensFreedom {
  Fixed,
  // Focal length and k1.
  Basic,
  // Also k2 and the optical axis.
  Full,
};

struct AdjustmentOptions {
  // The typical error of a correct match in reference pixels.
  double matchErrorPx = 1;
  // Much larger errors count as outliers; by default a small multiple of `matchErrorPx`.
  std::optional<double> outlierErrorPx;
  LensFreedom lensFreedom = LensFreedom::Basic;
  // The solve ends once an iteration lowers the cost by less than this share.
  double costTolerance = 1e-3;
  // This view keeps its pose. Without one, the capture poses or the first view fix the world's axes.
  std::optional<int> fixedFrameIndex;
};

// Minimises the robust error of `solution.pairs` over the poses and lenses, under priors from the capture
// poses and the expected focal lengths. A solve that diverges leaves `solution` unchanged.
void adjustBundle(CameraSolution& solution, const AdjustmentOptions& options, const JobContext& context);

}  // namespace cyclora
