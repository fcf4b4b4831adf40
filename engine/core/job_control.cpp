#include "core/job_control.hpp"

#include "core/error.hpp"

namespace cyclora {

void JobControl::pause() {
  const std::lock_guard lock(mutex_);
  isPaused_ = true;
}

void JobControl::resume() {
  const std::lock_guard lock(mutex_);
  isPaused_ = false;
  stateChanged_.notify_all();
}

void JobControl::cancel() {
  const std::lock_guard lock(mutex_);
  isCancelled_ = true;
  stateChanged_.notify_all();
}

void JobControl::checkInterruption() {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [this] { return !isPaused_ || isCancelled_; });
  if (isCancelled_) throw EngineError(ErrorCode::Cancelled, "request was cancelled");
}

}  // namespace cyclora
