#pragma once

#include <algorithm>
#include <mutex>

#include "core/job_context.hpp"

namespace cyclora {

// Reports resampling and writing, which overlap, as one rising fraction. Thread-safe.
class RenderProgress {
 public:
  // `resamplingShare` is the share of the work that resampling takes.
  RenderProgress(const JobContext& context, double resamplingShare)
      : context_(context), resamplingShare_(resamplingShare) {}

  // The shares of all calls of each function add up to 1.
  void addResampledShare(double share) { addShare(share * resamplingShare_); }
  void addWrittenShare(double share) { addShare(share * (1 - resamplingShare_)); }

  void beginSaving() {
    const std::lock_guard lock(mutex_);
    stage_ = Stage::Saving;
    reportProgress();
  }

 private:
  void addShare(double share) {
    const std::lock_guard lock(mutex_);
    fraction_ += share;
    reportProgress();
  }
  void reportProgress() const {
    context_.createSubtask(stage_, 0, 1).reportProgress(std::min(fraction_, 1.0));
  }

  const JobContext& context_;
  const double resamplingShare_;
  std::mutex mutex_;
  Stage stage_ = Stage::Blending;
  double fraction_ = 0;
};

}  // namespace cyclora
