#pragma once

#include <cstddef>
#include <filesystem>
#include <functional>
#include <memory>
#include <string>

#include "core/job_control.hpp"

namespace cyclora {

class SystemCodecs;

// What the host gives the engine; the same for every request.
struct EngineEnvironment {
  std::filesystem::path dataDirectory;
  int threadCount = 1;
  // Target for the peak resident size of one request.
  std::size_t memoryBudgetBytes = std::size_t{512} << 20;
  std::shared_ptr<SystemCodecs> codecs;
};

enum class Stage { Reading, Matching, Aligning, Fusing, Seaming, Blending, Saving };

// Called from any worker thread. `fraction` is the finished share of the whole request.
using ProgressListener = std::function<void(Stage stage, double fraction)>;

// The environment, control and progress of one request. Thread-safe and cheap to copy.
class JobContext {
 public:
  explicit JobContext(EngineEnvironment environment,
                      std::shared_ptr<JobControl> control = std::make_shared<JobControl>(),
                      ProgressListener listener = {});

  const EngineEnvironment& getEnvironment() const { return *environment_; }

  // Blocks while paused and throws once cancelled. Long loops call it at least every 100 ms.
  void checkInterruption() const { control_->checkInterruption(); }

  // Returns a context whose progress 0-1 covers `begin`-`end` of this one's, as `stage`.
  JobContext createSubtask(Stage stage, double begin, double end) const;
  void reportProgress(double fraction) const;

  // Converts a path from a request or a model file to an absolute one.
  std::filesystem::path resolvePath(const std::string& storedPath) const;
  // Inverse of resolvePath: relative inside the data directory, which can move, else absolute.
  std::string getStoredPath(const std::filesystem::path& path) const;

 private:
  std::shared_ptr<const EngineEnvironment> environment_;
  std::shared_ptr<JobControl> control_;
  ProgressListener listener_;
  Stage stage_ = Stage::Reading;
  double progressBegin_ = 0;
  double progressSpan_ = 1;
};

}  // namespace cyclora
