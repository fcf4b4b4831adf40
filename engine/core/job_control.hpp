#pragma once

#include <condition_variable>
#include <mutex>

namespace cyclora {

// Pauses or cancels a running request from another thread.
class JobControl {
 public:
  void pause();
  void resume();
  void cancel();

  // Blocks while the job is paused; throws ErrorCode::Cancelled once it is cancelled.
  void checkInterruption();

 private:
  std::mutex mutex_;
  std::condition_variable stateChanged_;
  bool isPaused_ = false;
  bool isCancelled_ = false;
};

}  // namespace cyclora
