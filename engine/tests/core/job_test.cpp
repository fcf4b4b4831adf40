#include <gmock/gmock.h>

#include <atomic>
#include <future>
#include <latch>
#include <thread>
#include <vector>

#include "core/parallel.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using JobTest = EngineTest;

TEST_F(JobTest, ParallelRunProcessesEachItemOnce) {
  std::vector<int> callCounts(100);
  runInParallel(context, 100, [&](int index) { ++callCounts[index]; });
  EXPECT_THAT(callCounts, testing::Each(1));
}

TEST_F(JobTest, ParallelRunRethrowsAnItemsError) {
  const auto throwError = [](int) { throw EngineError(ErrorCode::DamagedFile, "item failed"); };
  EXPECT_EQ(catchErrorCode([&] { runInParallel(context, 8, throwError); }), ErrorCode::DamagedFile);
}

TEST_F(JobTest, NestedRunStaysOnItsThread) {
  std::atomic<int> otherThreadItemCount = 0;
  runInParallel(context, 2, [&](int) {
    const std::thread::id outerThread = std::this_thread::get_id();
    runInParallel(context, 100,
                  [&](int) { otherThreadItemCount += std::this_thread::get_id() != outerThread; });
  });
  EXPECT_EQ(otherThreadItemCount, 0);
}

TEST_F(JobTest, AllowedNestedRunsProcessAllTheirItemsAtOnce) {
  const JobContext twoThreadContext({.threadCount = 2});
  std::latch allItemsStarted(4);
  const auto runNestedItems = [&](int) {
    runInParallel(twoThreadContext, 2, [&](int) { allItemsStarted.arrive_and_wait(); });
  };
  runInParallel(twoThreadContext, 2, runNestedItems, {.allowsNestedThreads = true});
  EXPECT_TRUE(allItemsStarted.try_wait());
}

TEST_F(JobTest, CancellingReleasesAPausedJob) {
  JobControl control;
  control.pause();
  auto errorCode =
      std::async(std::launch::async, [&] { return catchErrorCode([&] { control.checkInterruption(); }); });
  control.cancel();
  EXPECT_EQ(errorCode.get(), ErrorCode::Cancelled);
}

TEST_F(JobTest, SubtaskProgressMapsIntoItsParentsRange) {
  double reportedFraction = 0;
  const JobContext parent({}, std::make_shared<JobControl>(),
                          [&](Stage, double fraction) { reportedFraction = fraction; });
  parent.createSubtask(Stage::Blending, 0.5, 1).createSubtask(Stage::Saving, 0, 0.5).reportProgress(0.5);
  EXPECT_DOUBLE_EQ(reportedFraction, 0.625);
}

TEST_F(JobTest, PathInsideTheDataDirectoryIsStoredRelative) {
  EXPECT_EQ(context.getStoredPath(context.resolvePath("projects/a.jpg")), "projects/a.jpg");
}

TEST_F(JobTest, PathOutsideTheDataDirectoryIsStoredAbsolute) {
  EXPECT_EQ(context.getStoredPath(context.resolvePath("/photos/a.jpg")), "/photos/a.jpg");
}

}  // namespace
}  // namespace cyclora
