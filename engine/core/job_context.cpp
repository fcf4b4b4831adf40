#include "core/job_context.hpp"

#include <utility>

namespace cyclora {

JobContext::JobContext(EngineEnvironment environment, std::shared_ptr<JobControl> control,
                       ProgressListener listener)
    : environment_(std::make_shared<const EngineEnvironment>(std::move(environment))),
      control_(std::move(control)),
      listener_(std::move(listener)) {}

JobContext JobContext::createSubtask(Stage stage, double begin, double end) const {
  JobContext subtask = *this;
  subtask.stage_ = stage;
  subtask.progressBegin_ = progressBegin_ + begin * progressSpan_;
  subtask.progressSpan_ = (end - begin) * progressSpan_;
  return subtask;
}

void JobContext::reportProgress(double fraction) const {
  if (listener_) listener_(stage_, progressBegin_ + fraction * progressSpan_);
}

std::filesystem::path JobContext::resolvePath(const std::string& storedPath) const {
  return environment_->dataDirectory / storedPath;
}

std::string JobContext::getStoredPath(const std::filesystem::path& path) const {
  const std::filesystem::path relativePath = path.lexically_relative(environment_->dataDirectory);
  const bool isInsideDataDirectory = !relativePath.empty() && *relativePath.begin() != "..";
  return (isInsideDataDirectory ? relativePath : path).string();
}

}  // namespace cyclora
