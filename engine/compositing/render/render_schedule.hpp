#pragma once

#include <condition_variable>
#include <mutex>
#include <set>
#include <vector>

namespace cyclora {

// Lets the threads that render stacks and the thread that writes the image's rows wait for each other.
// A row is complete once every task that may reach it is finished.
class RenderSchedule {
 public:
  // `firstRows` has the topmost row that each task may reach.
  RenderSchedule(const std::vector<int>& firstRows, int rowCount, int maxBacklogRowCount);

  // Blocks while more than `maxBacklogRowCount` complete rows are unwritten. Returns false after abort().
  bool waitForWriter();
  void markTaskFinished(int taskIndex);

  // Blocks until the rows above `endRow` are complete. Returns false after abort().
  bool waitForRows(int endRow);
  void markRowsWritten(int endRow);

  // Ends all waiting; for the side that has failed.
  void abort();

 private:
  int countCompleteRows() const;

  const std::vector<int> firstRows_;
  const int rowCount_;
  const int maxBacklogRowCount_;
  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::multiset<int> pendingFirstRows_;
  int writtenRowCount_ = 0;
  bool isAborted_ = false;
};

}  // namespace cyclora
