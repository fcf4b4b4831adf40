#include "compositing/render/render_schedule.hpp"

#include <algorithm>

namespace cyclora {

RenderSchedule::RenderSchedule(const std::vector<int>& firstRows, int rowCount, int maxBacklogRowCount)
    : firstRows_(firstRows),
      rowCount_(rowCount),
      maxBacklogRowCount_(maxBacklogRowCount),
      pendingFirstRows_(firstRows.begin(), firstRows.end()) {}

bool RenderSchedule::waitForWriter() {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(
      lock, [this] { return isAborted_ || countCompleteRows() - writtenRowCount_ <= maxBacklogRowCount_; });
  return !isAborted_;
}

void RenderSchedule::markTaskFinished(int taskIndex) {
  const std::lock_guard lock(mutex_);
  pendingFirstRows_.erase(pendingFirstRows_.find(firstRows_[taskIndex]));
  stateChanged_.notify_all();
}

bool RenderSchedule::waitForRows(int endRow) {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [&] { return isAborted_ || countCompleteRows() >= endRow; });
  return !isAborted_;
}

void RenderSchedule::markRowsWritten(int endRow) {
  const std::lock_guard lock(mutex_);
  writtenRowCount_ = endRow;
  stateChanged_.notify_all();
}

void RenderSchedule::abort() {
  const std::lock_guard lock(mutex_);
  isAborted_ = true;
  stateChanged_.notify_all();
}

int RenderSchedule::countCompleteRows() const {
  return pendingFirstRows_.empty() ? rowCount_ : std::min(*pendingFirstRows_.begin(), rowCount_);
}

}  // namespace cyclora
